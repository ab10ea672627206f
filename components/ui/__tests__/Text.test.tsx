import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { FontScaleContext } from '@/contexts/FontScaleContext';

test.each([
  ['body', { fontSize: 34, lineHeight: 48 }],
  ['title', { fontSize: 33, lineHeight: 43.5 }],
  ['display', { fontSize: 66, lineHeight: 76 }],
])('at 200%% the font and line of %s text grow by the same capped factor', (variant, expected) => {
  render(
    <FontScaleContext value={2}>
      <Text variant={variant}>Hatim</Text>
    </FontScaleContext>,
  );

  expect(screen.getByText('Hatim')).toHaveStyle(expected);
});

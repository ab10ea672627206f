import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '@/components/navigation/TabBar';
import { usePendingInvite } from '@/hooks/rooms/usePendingInvite';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';

const TabsLayout = (): ReactElement => {
  usePendingInvite();
  useNotificationTaps();

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={`(${name})`} />
      ))}
    </Tabs>
  );
};

export default TabsLayout;

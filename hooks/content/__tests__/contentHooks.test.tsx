import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { useContentUpdates } from '@/hooks/content/useContentUpdates';
import { useContentVersions } from '@/hooks/content/useContentVersions';
import { usePack } from '@/hooks/content/usePack';
import type { Services } from '@/lib/services';
import { createFakeContentApi, createPackText } from '@/test/fakes/contentApi';
import { createFakeContentLibrary } from '@/test/fakes/contentLibrary';
import { createFakePackFiles } from '@/test/fakes/packFiles';

const setUp = () => {
  const packFiles = createFakePackFiles();
  const contentApi = createFakeContentApi();
  const content = createFakeContentLibrary({ packFiles, contentApi });
  const wrapper = ({ children }) => (
    <ServicesContext value={{ content } as Services}>{children}</ServicesContext>
  );
  const publishDuas = (version: number) =>
    contentApi.publishPack('duas', version, createPackText('duas', { version }));
  return { packFiles, content, wrapper, publishDuas };
};

afterEach(() => jest.useRealTimers());

describe('usePack', () => {
  it('is loading, then ready', async () => {
    const { result } = renderHook(() => usePack('duas'), setUp());

    expect(result.current.status).toBe('loading');
    await waitFor(() => expect(result.current.pack?.name).toBe('duas'));
  });

  it('is ready on the first render when the pack is cached', async () => {
    const { content, wrapper } = setUp();
    await content.loadPack('duas');
    const statuses = [];

    renderHook(() => statuses.push(usePack('duas').status), { wrapper });

    expect(statuses).toEqual(['ready']);
  });

  it('reports a failed load, and loads on retry', async () => {
    const { packFiles, wrapper } = setUp();
    jest.spyOn(packFiles, 'readBundled').mockRejectedValueOnce(new Error('EIO'));
    const { result } = renderHook(() => usePack('duas'), { wrapper });
    await waitFor(() => expect(result.current.status).toBe('error'));

    await act(async () => result.current.retry());

    expect(result.current.status).toBe('ready');
  });

  it('re-renders with an updated pack', async () => {
    const { content, wrapper, publishDuas } = setUp();
    await content.loadPack('duas');
    const { result } = renderHook(() => usePack('duas'), { wrapper });
    publishDuas(50);

    await act(() => content.checkForUpdates());

    expect(result.current.pack.version).toBe(50);
  });
});

describe('useContentUpdates', () => {
  const useUpdatedVersion = () => {
    useContentUpdates();
    return useContentVersions().duas;
  };

  it('updates on launch', async () => {
    const { wrapper, publishDuas } = setUp();
    publishDuas(50);

    const { result } = renderHook(useUpdatedVersion, { wrapper });

    await waitFor(() => expect(result.current).toBe(50));
  });

  it('waits in the background and updates on return to the foreground', async () => {
    jest.useFakeTimers();
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const { wrapper, publishDuas } = setUp();
    publishDuas(50);
    const { result } = renderHook(useUpdatedVersion, { wrapper });
    const [, changeAppState] = addEventListener.mock.lastCall;
    await act(async () => changeAppState('background'));
    publishDuas(51);

    await act(() => jest.advanceTimersByTimeAsync(2 * 60 * 60_000));
    expect(result.current).toBe(50);

    await act(async () => changeAppState('active'));
    expect(result.current).toBe(51);
  });
});

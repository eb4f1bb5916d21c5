import { act, renderHook } from '@testing-library/react-native';
import { createRef } from 'react';
import { useCameraControls } from '../../../src/native/useCameraControls';

const PHOTO_PATH = '/data/user/0/app.bapsem/cache/VisionCamera_8391.jpg';

function renderControls({ hasTorch = true, isTorchOn = false } = {}) {
  const photoOutput = {
    capturePhotoToFile: jest.fn(async () => ({ filePath: PHOTO_PATH })),
  };
  const setTorchMode = jest.fn(async () => {});
  const props = {
    ref: createRef(),
    isTorchOn,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  const { result, rerender } = renderHook(
    overrides => useCameraControls(photoOutput, { ...props, ...overrides }),
    { initialProps: {} },
  );
  result.current.ref.current = {
    controller: { device: { hasTorch }, setTorchMode },
  };
  const emitEvent = name => act(async () => result.current[name]());
  return { ...props, photoOutput, setTorchMode, rerender, emitEvent };
}

it('returns the captured path as a file URI', async () => {
  const { ref } = renderControls();
  expect(await ref.current.capturePhoto()).toBe(`file://${PHOTO_PATH}`);
});

it('rejects when the capture fails', async () => {
  const { ref, photoOutput } = renderControls();
  photoOutput.capturePhotoToFile.mockRejectedValueOnce(
    new Error('Camera is closed.'),
  );
  await expect(ref.current.capturePhoto()).rejects.toThrow('Camera is closed.');
});

it('reports readiness and restores the torch each time the session starts', async () => {
  const { onReady, setTorchMode, emitEvent } = renderControls({
    isTorchOn: true,
  });
  await emitEvent('onStarted');
  await emitEvent('onStopped');
  await emitEvent('onStarted');
  expect(onReady.mock.calls).toEqual([
    [{ hasTorch: true }],
    [{ hasTorch: true }],
  ]);
  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

it('does not set the torch before the session starts', () => {
  const { setTorchMode, rerender } = renderControls();
  rerender({ isTorchOn: true });
  expect(setTorchMode).not.toHaveBeenCalled();
});

it('does not set the torch of a camera that has none', async () => {
  const { onReady, setTorchMode, emitEvent } = renderControls({
    hasTorch: false,
  });
  await emitEvent('onStarted');
  expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(setTorchMode).not.toHaveBeenCalled();
});

it('stays available when a torch change is rejected', async () => {
  const { onUnavailable, setTorchMode, rerender, emitEvent } = renderControls();
  await emitEvent('onStarted');
  setTorchMode.mockRejectedValueOnce(
    new Error('There is a new enableTorch being set'),
  );
  await act(async () => rerender({ isTorchOn: true }));
  expect(setTorchMode.mock.calls).toEqual([['off'], ['on']]);
  expect(onUnavailable).not.toHaveBeenCalled();
});

it('reports a session error as unavailable', async () => {
  const { onUnavailable, emitEvent } = renderControls();
  await emitEvent('onError');
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

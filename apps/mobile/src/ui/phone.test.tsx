import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, PixelRatio } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { Field, fontUnits, Notice, Screen, Sheet, Text, textUnits, toast, ToastHost } from '.';

jest.useFakeTimers();

const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility);
beforeEach(() => spoken.mockClear());

it('reads out a field’s error, a status and a toast, and no other text', async () => {
  await render(
    <>
      <Field label="Email" error="That is no address" />
      <Notice role="status" message="You're offline" />
      <Notice message="A tip" />
      <ToastHost />
    </>,
  );
  await act(() => toast('Saved'));
  expect(spoken.mock.calls.flat()).toEqual(['That is no address', "You're offline", 'Saved']);
});

it('lifts a toast above the keyboard', async () => {
  const keyboard = { ...KeyboardController.state(), isVisible: true, height: 300 };
  jest.mocked(useKeyboardState).mockImplementation((select) => select?.(keyboard));
  await render(<ToastHost />);
  await act(() => toast('Copied'));
  expect(screen.getByText('Copied').parent).toHaveStyle({ marginBottom: 300 });
});

it('lifts a toast above a footer that has grown, while that is on screen', async () => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select?.({ ...KeyboardController.state(), isVisible: false, height: 0 }));
  const withFooter = (footer?: ReactNode) => (
    <>
      <Screen footer={footer}>{null}</Screen>
      <ToastHost />
    </>
  );
  await render(withFooter(<Text>Footer</Text>));
  for (const footer of screen.container.queryAll(({ props }) => 'onLayout' in props))
    await fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 136 } } });
  await act(() => toast('Saved'));
  expect(screen.getByText('Saved').parent).toHaveStyle({ marginBottom: 60 });
  await screen.rerender(withFooter());
  expect(screen.getByText('Saved').parent).toHaveStyle({ marginBottom: 0 });
});

it('grows boxes with the text size, which the phone does only for the text in them', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(1.5).mockReturnValueOnce(3);
  expect([textUnits(20), textUnits(20), fontUnits(20)]).toEqual([30, 40, 20]);
});

/** One finger that has gone from `from` to `to`, as the responder system reports it. */
function finger(from: number, to: number, time: number) {
  const across = { currentPageX: 0, previousPageX: 0 };
  const touch = { ...across, touchActive: true, previousPageY: from, currentPageY: to, currentTimeStamp: time };
  const touchHistory = { touchBank: [touch], numberActiveTouches: 1, indexOfSingleActiveTouch: 0 };
  return { touchHistory: { ...touchHistory, mostRecentTimeStamp: time } };
}

it.each([
  [20, 0],
  [120, 1],
])('a sheet that is pulled down %i px closes %i times', async (distance, closings) => {
  const onClose = jest.fn();
  await render(
    <Sheet visible title="Sources" onClose={onClose}>
      <Text>One</Text>
    </Sheet>,
  );
  const handle = screen.getByTestId('sheet-handle');
  await fireEvent(handle, 'responderGrant', finger(0, 0, 1));
  await fireEvent(handle, 'responderMove', finger(0, distance, 1_000));
  await fireEvent(handle, 'responderRelease', finger(distance, distance, 1_001));
  expect(onClose).toHaveBeenCalledTimes(closings);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { jsonReply, testUser } from '../../data/testing/TestData';
import { renderApp } from '../../testing/render-app';

async function sendCodeTo(email: string, reply: NonNullable<Parameters<typeof renderApp>[0]>['reply']) {
  await renderApp({ signedIn: false, reply });
  await fireEvent.press(await screen.findByRole('button', { name: 'Continue with email' }));
  await fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('rejects a malformed address beside its field', async () => {
  await sendCodeTo('ana@example', () => undefined);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email address such as ana@example.com');
});

it('says when sign-in cannot be reached', async () => {
  await sendCodeTo('ana@example.com', () => undefined);
  expect(await screen.findByText("Can't reach sign-in, try again", {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it('takes a code that was already sent when no more may be', async () => {
  await sendCodeTo('ana@example.com', () => jsonReply({ code: 'rate_limited', message: 'Too many codes.' }, 429));
  await fireEvent.press(await screen.findByRole('button', { name: 'I already have a code' }));
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

it('shows a wrong code’s error, and goes Home with a pasted right one', async () => {
  await sendCodeTo(' Ana@Example.com ', ({ path, body }) => {
    if (path === '/auth/code') return new Response(null, { status: 204 });
    if (path !== '/auth/verify') return undefined;
    const { email, code } = body as Record<string, string>;
    return email === testUser.email && code === '123456'
      ? jsonReply({ token: 'token', user: testUser })
      : jsonReply({ code: 'wrong_code', message: 'That code is wrong.' }, 400);
  });
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '000000');
  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Resend code in/ })).toBeDisabled();

  // The typed digits are unseen, by a colour that Android can tell from none, which is 0.
  const style = StyleSheet.flatten<{ color: string }>(screen.getByLabelText('6-digit code').props.style);
  expect(processColor(style?.color)).toBe(0x00ffffff);

  await fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');
  expect(await screen.findByText('What would you like to know?')).toBeOnTheScreen();
});

it('takes the long code once the tries are used up', async () => {
  await sendCodeTo('ana@example.com', ({ path, body }) => {
    if (path === '/auth/code') return new Response(null, { status: 204 });
    if (path !== '/auth/verify') return undefined;
    return (body as Record<string, string>).code === '1111222233334444'
      ? jsonReply({ token: 'token', user: testUser })
      : jsonReply({ code: 'rate_limited', message: 'Too many wrong codes.' }, 429);
  });
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await fireEvent.changeText(await screen.findByLabelText('Long code'), '1111 2222 3333 4444');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in with the long code' }));
  expect(await screen.findByText('What would you like to know?')).toBeOnTheScreen();
});

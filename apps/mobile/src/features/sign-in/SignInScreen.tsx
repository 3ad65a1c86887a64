import { emailSchema } from '@visual-ai-answer/contract';
import { lazy, Suspense } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button, ErrorBoundary, Field, Header, Notice, radius, Screen, Skeleton, Text } from '../../ui';
import { useSendCode } from './use-send-code';

// The world's numbering plans stay out of the web app's first download.
const PhoneForm = lazy(() => import('./PhoneForm'));

function EmailForm() {
  const { field, button, skipButton } = useSendCode(emailSchema, (email) => ({ email }));
  return (
    <>
      <Field
        label="Email address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
      />
      <Button {...button} />
      {skipButton && <Button variant="secondary" {...skipButton} />}
    </>
  );
}

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const byEmail = route.params.method === 'email';
  return (
    <Screen header={<Header />}>
      <Text heading={1} variant="display">
        {byEmail ? 'What’s your email?' : 'What’s your number?'}
      </Text>
      <Text color="muted">We’ll send you a code. If you’re new here, it creates your account.</Text>
      {byEmail ? (
        <EmailForm />
      ) : (
        <ErrorBoundary fallback={() => <Notice tone="danger" message="Can't reach sign-in, try again" />}>
          <Suspense fallback={<Skeleton height={140} radius={radius.md} />}>
            <PhoneForm />
          </Suspense>
        </ErrorBoundary>
      )}
    </Screen>
  );
}

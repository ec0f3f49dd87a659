import { useForm } from 'react-hook-form';

import apiConstraints from '../../../../src/services/apiConstraints.json';
import { useSignIn } from '../../hooks/useSession';
import { getTextRules } from '../../utils/formRules';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import TextField from '../common/TextField';

const limits = apiConstraints.LoginRequest;

export default function SignInForm({ knownEmail = '' }) {
  const signIn = useSignIn();
  const { register, handleSubmit, formState } = useForm({
    defaultValues: { email: knownEmail, password: '' },
  });

  return (
    <form
      noValidate
      onSubmit={handleSubmit((credentials) => signIn.mutate(credentials))}
      className="flex flex-col gap-5"
    >
      <TextField
        label="Email"
        type="email"
        autoComplete="username"
        autoFocus={!knownEmail}
        error={formState.errors.email?.message}
        {...register('email', getTextRules(limits.email, 'Enter your email address.'))}
      />
      <TextField
        label="Password"
        type="password"
        autoComplete="current-password"
        data-autofocus
        error={formState.errors.password?.message}
        {...register('password', { required: 'Enter your password.' })}
      />
      <ErrorBanner error={signIn.error} />
      <Button type="submit" variant="primary" isBusy={signIn.isPending} className="mt-1 !h-14">
        Sign in
      </Button>
    </form>
  );
}

import type { LoginRequest } from '../../generated';
import { useServices } from '../../hooks/useServices';
import { ApiError } from '../../services/http/apiError';

const CLIENT_ACCOUNT_MESSAGE = 'This is a client account. Sign in with the Blush Hour client app.';

export function useSignIn(): (credentials: LoginRequest) => Promise<void> {
  const { publicApi, account } = useServices();

  return async credentials => {
    const { data: tokens } = await publicApi.logIn({ body: credentials });
    if (tokens.accountKind === 'client') {
      await publicApi.logOut({ body: { refreshToken: tokens.refreshToken } });
      throw new ApiError(403, { code: 'wrong_role', message: CLIENT_ACCOUNT_MESSAGE });
    }
    await account.signIn(tokens);
  };
}

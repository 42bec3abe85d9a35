import { Refusal } from '@mileage/core/schemas';
import { useRouter } from 'expo-router';
import { useAppLanguage } from '../i18n';
import { APP_KIND, runBrowserFlow } from '../services/browserFlow';
import { ensureProof, forgetProof, readProof } from '../services/signInProof';
import { useCall, useSession, useSessionActions } from './data';

export const SIGN_IN_LINK_ROUTE = 'sign-in/link';

interface SignIn {
  sendLink(email: string): Promise<void>;
  startGoogle(): Promise<void>;
  redeem(code: string): Promise<void>;
}

export function useSignIn(): SignIn {
  const call = useCall();
  const router = useRouter();
  const language = useAppLanguage();
  const { status } = useSession();
  const { signIn, signOut } = useSessionActions();

  return {
    async sendLink(email) {
      const { challenge } = await ensureProof();
      await call('requestSignInLink', { body: { email, challenge, language } });
    },

    async startGoogle() {
      const { challenge } = await ensureProof();
      const { url } = await call('startGoogleSignIn', { body: { challenge, app: APP_KIND } });
      const params = await runBrowserFlow(url, SIGN_IN_LINK_ROUTE);
      if (typeof params === 'object') router.push({ pathname: `/${SIGN_IN_LINK_ROUTE}`, params });
    },

    async redeem(code) {
      const proof = await readProof();
      if (!proof) throw new Refusal('sign_in_failed');
      if (status === 'sample') await signOut();
      const { token } = await call('createSession', { body: { code, verifier: proof.verifier } });
      await signIn(token);
      await forgetProof();
    },
  };
}

// The emailed links that carry no secret. Following one changes nothing, because mail scanners follow them too.
import { codeSchema, emailSchema, linkRoutes, Refusal, type RequestOf } from '@sealpost/contract/links';
import { createApi } from '../http/api';
import { checked } from '../typed-input';

export type VerifierAnswer = RequestOf<typeof linkRoutes.answerAsVerifier>['body'];
export type Verifier = Awaited<ReturnType<typeof visitVerifier>>;

function locate(link: string) {
  const { origin: baseUrl, pathname } = new URL(link);
  const token = /^\/\w+\/([\w-]+)/.exec(pathname)?.[1];
  if (!token) throw new Refusal('link_invalid');
  return { baseUrl, api: createApi({ baseUrl }), params: { token } };
}

export async function visitVerifier(link: string) {
  const { baseUrl, api, params } = locate(link);
  const admitted = (pass: string) => createApi({ baseUrl, token: pass });
  return {
    ...(await api.call(linkRoutes.getVerifierLink, { params })),
    requestCode: () => api.call(linkRoutes.requestVerifierCode, { params }),

    /** Gives the pass that `status` and `answer` take. */
    async enterCode(typed: string): Promise<string> {
      const body = { code: checked(codeSchema, typed) };
      return (await api.call(linkRoutes.enterVerifierCode, { params, body })).pass;
    },

    status: (pass: string) => admitted(pass).call(linkRoutes.getVerifierStatus, { params }),
    answer: (pass: string, body: VerifierAnswer) =>
      admitted(pass).call(linkRoutes.answerAsVerifier, { params, body }),
  };
}

export async function requestVerifierLinks(baseUrl: string, typedAddress: string): Promise<void> {
  const body = { email: checked(emailSchema, typedAddress) };
  await createApi({ baseUrl }).call(linkRoutes.requestVerifierLinks, { body });
}

export async function visitAliveLink(link: string) {
  const { api, params } = locate(link);
  const status = () => api.call(linkRoutes.getAliveLink, { params });
  return {
    ...(await status()),
    status,
    cancel: () => api.call(linkRoutes.cancelByAliveLink, { params }),
    revoke: () => api.call(linkRoutes.revokeByAliveLink, { params }),
    requestNewLink: () => api.call(linkRoutes.renewAliveLink, { params }),
  };
}

export async function visitStopLink(link: string) {
  const { api, params } = locate(link);
  return {
    ...(await api.call(linkRoutes.getStopLink, { params })),
    setStopped: (stopped: boolean, { children = false } = {}) =>
      api.call(linkRoutes.setMailStopped, { params, body: { stopped, children } }),
  };
}

// The emailed links that lead to no contents. Following one changes nothing, because mail scanners follow them too.
import {
  codeSchema,
  emailSchema,
  linkRoutes,
  operatorRoute,
  Refusal,
  type RequestOf,
  type Route,
} from '@sealpost/contract/links';
import { createApi } from '../http/api';
import { checked } from '../typed-input';
import { trustedRoutes } from '@sealpost/contract/trusted';
import { checkInRoutes } from '@sealpost/contract/check-ins';
import { eventRoutes } from '@sealpost/contract/events';

export type VerifierAnswer = RequestOf<typeof linkRoutes.answerAsVerifier>['body'];
export type TrustedVisit = Awaited<ReturnType<typeof visitTrusted>>;

function locate(link: string) {
  const { origin: baseUrl, pathname } = new URL(link);
  const token = /^\/\w+\/([\w-]+)/.exec(pathname)?.[1];
  if (!token) throw new Refusal('link_invalid');
  return { baseUrl, api: createApi({ baseUrl }), params: { token } };
}

/** The page of a verifier, deputy or confirmer. */
export async function visitTrusted(link: string) {
  const { baseUrl, api, params } = locate(link);

  /** Calls a route under this link, adding its token. */
  const call = <R extends Route>(
    route: R,
    pass: string,
    request: Omit<RequestOf<R>, 'params'> & { params?: Record<string, string> },
  ) =>
    createApi({ baseUrl, token: pass }).call(route, {
      ...request,
      params: { ...request.params, ...params },
    } as RequestOf<R>);

  return {
    call,
    /** Holds the secrets of the roles that have any. */
    fragment: new URL(link).hash,
    ...(await api.call(linkRoutes.getVerifierLink, { params })),
    requestCode: () => api.call(linkRoutes.requestVerifierCode, { params }),

    /** Gives the pass that all the other calls take. */
    async enterCode(typed: string): Promise<string> {
      const body = { code: checked(codeSchema, typed) };
      return (await api.call(linkRoutes.enterVerifierCode, { params, body })).pass;
    },

    page: (pass: string) => call(trustedRoutes.getTrustedPage, pass, {}),
    accept: (pass: string, body: RequestOf<typeof trustedRoutes.answerAsTrusted>['body']) =>
      call(trustedRoutes.answerAsTrusted, pass, { body }),
    status: (pass: string) => call(linkRoutes.getVerifierStatus, pass, {}),
    answer: (pass: string, body: VerifierAnswer) => call(linkRoutes.answerAsVerifier, pass, { body }),
  };
}

export async function requestVerifierLinks(baseUrl: string, typedAddress: string): Promise<void> {
  const body = { email: checked(emailSchema, typedAddress) };
  await createApi({ baseUrl }).call(linkRoutes.requestVerifierLinks, { body });
}

/** Who runs a server, or null if they have not said. */
export const operatorOf = async (baseUrl: string) =>
  (await createApi({ baseUrl }).call(operatorRoute, {})).operator ?? null;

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

export async function visitHoldLink(link: string) {
  const { api, params } = locate(link);
  return {
    ...(await api.call(eventRoutes.getHoldLink, { params })),
    stop: () => api.call(eventRoutes.stopByHoldLink, { params }),
  };
}

export async function visitCheckInLink(link: string) {
  const { api, params } = locate(link);
  return {
    ...(await api.call(checkInRoutes.getCheckInLink, { params })),
    answer: () => api.call(checkInRoutes.answerCheckIn, { params }),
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

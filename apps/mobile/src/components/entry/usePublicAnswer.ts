import type { ResponseOf, routes } from '@sealpost/contract';
import { useEffect, useState } from 'react';
import { publicApi } from '@/store/server';

type Question = typeof routes.getServerInfo | typeof routes.getSignUp;

/** What the server says of itself before anyone signs in. It only adds a notice, so a failure is left unsaid. */
export function usePublicAnswer<R extends Question>(route: R): ResponseOf<R> | undefined {
  const [answer, setAnswer] = useState<ResponseOf<R>>();
  useEffect(() => {
    publicApi()
      .call<Question>(route, {})
      .then(
        (given) => setAnswer(given as ResponseOf<R>),
        () => undefined,
      );
  }, [route]);
  return answer;
}

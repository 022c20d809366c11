import type { Endpoint, EndpointGroup, ParsedRequest, ResponseBody } from '@cheerline/shared/api/endpoint';
import type { Language } from '@cheerline/shared/copy';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Session, SessionUser } from '../features/auth/sessions';

interface IdentityByAccess {
  public: { user: SessionUser | null };
  session: { session: Session; user: SessionUser | null };
  fan: { session: Session; user: SessionUser };
  operator: { session: Session; user: SessionUser };
}

type Identity<E extends Endpoint> = E extends { defersAuthentication: true }
  ? { tokenHash: string }
  : IdentityByAccess[E['access']];

type HandlerInput<E extends Endpoint> = ParsedRequest<E> &
  Identity<E> & { language: Language; request: FastifyRequest; reply: FastifyReply };

/** One handler per endpoint in `Group`. A missing handler or a wrong response shape fails the type check. */
export type Handlers<Group extends EndpointGroup> = {
  [Name in keyof Group]: (
    input: HandlerInput<Group[Name]>,
  ) => ResponseBody<Group[Name]> | Promise<ResponseBody<Group[Name]>>;
};

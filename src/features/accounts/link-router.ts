import { signedInSchema } from '@film-crew/domain/accounts/account-contract'
import {
  acceptanceSchema,
  firstRunSchema,
  invitationSchema,
  inviteeSchema,
  linkTokenSchema,
  openedLinkSchema,
} from '@film-crew/domain/accounts/invitation'
import type { z } from 'zod'

import { scopeOf } from '#/lib/company.ts'
import {
  jsonContent,
  limitJsonBody,
  readJsonBody,
  serveGuarded,
  servePublic,
} from '#/lib/http.ts'
import type { Company, Scope } from '#/lib/company.ts'
import type { Api, RouteDescription } from '#/lib/http.ts'
import {
  acceptLink,
  finishFirstRun,
  invitePerson,
  openLink,
} from './link-service.ts'

// None of these is an op, since an op's payload waits on the phone and its result is stored.
export function addLinkRoutes(api: Api, company: Company): void {
  function serveLinkHolder<TSchema extends z.ZodType>(
    route: Pick<RouteDescription, 'path' | 'summary' | 'reply'>,
    body: TSchema,
    answer: (scope: Scope, body: z.output<TSchema>) => Promise<object>,
  ): void {
    servePublic(
      api,
      {
        ...route,
        method: 'post',
        request: { body: jsonContent(body) },
        limit: limitJsonBody,
      },
      async (request) => {
        const given = await readJsonBody(request, body)
        return request.json(await answer(scopeOf(company), given))
      },
    )
  }

  serveGuarded(
    api,
    {
      method: 'post',
      path: '/office/invitations',
      summary:
        'Make the token of a person’s link, /join#TOKEN, ending their last',
      access: ['office'],
      request: { body: jsonContent(inviteeSchema) },
      reply: invitationSchema,
      limit: limitJsonBody,
    },
    async (scope, request) => {
      const { userId } = await readJsonBody(request, inviteeSchema)
      return request.json(await invitePerson(scope, userId))
    },
  )
  serveLinkHolder(
    {
      path: '/auth/link',
      summary: 'Whom a link is for, without using it',
      reply: openedLinkSchema,
    },
    linkTokenSchema,
    (scope, { token }) => openLink(scope, token),
  )
  serveLinkHolder(
    {
      path: '/auth/accept',
      summary: 'Use a person’s link: set their password and sign in',
      reply: signedInSchema,
    },
    acceptanceSchema,
    acceptLink,
  )
  serveLinkHolder(
    {
      path: '/auth/first-run',
      summary: 'Use the link that serve prints: set up the company and sign in',
      reply: signedInSchema,
    },
    firstRunSchema,
    finishFirstRun,
  )
}

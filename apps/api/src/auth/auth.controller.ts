import { normalizeIP } from '@fastify/rate-limit';
import { Controller, Ip } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { CodeSender } from './code.sender';
import { CodesService } from './codes.service';
import { SignInsService } from './sign-ins.service';

@Controller()
export class AuthController {
  constructor(
    private readonly sender: CodeSender,
    private readonly codes: CodesService,
    private readonly signIns: SignInsService,
  ) {}

  @Route(endpoints.requestCode)
  requestCode(@Input() { body }: InputOf<typeof endpoints.requestCode>, @Ip() ip: string) {
    return this.codes.send(this.sender.requireRecipient(body), normalizeIP(ip));
  }

  @Route(endpoints.signIn)
  signIn(@Input() { body }: InputOf<typeof endpoints.signIn>) {
    return this.signIns.signIn(this.sender.requireRecipient(body).address, body.code);
  }

  @Route(endpoints.refresh)
  refresh(@Input() { body }: InputOf<typeof endpoints.refresh>) {
    return this.signIns.refresh(body.refreshToken);
  }

  @Route(endpoints.signOut)
  signOut(@Caller() caller: SignedIn, @Input() { body }: InputOf<typeof endpoints.signOut>) {
    return this.signIns.signOut(body.everywhere ? { userId: caller.userId } : caller);
  }
}

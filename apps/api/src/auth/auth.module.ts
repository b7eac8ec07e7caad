import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { UsersModule } from '../users/users.module';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { CodeSender } from './code.sender';
import { CodesService } from './codes.service';
import { SignInsService } from './sign-ins.service';
import { StandingService } from './standing.service';
import { TokenService } from './token.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    CodeSender,
    CodesService,
    SignInsService,
    StandingService,
    TokenService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SignInsService, StandingService, TokenService],
})
export class AuthModule {}

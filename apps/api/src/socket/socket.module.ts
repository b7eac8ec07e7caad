import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { FloodLimit } from './flood-limit';
import { Frames } from './frames';
import { SocketGateway } from './socket.gateway';
import { SocketGuard } from './socket.guard';
import { Sockets } from './sockets';

@Module({
  imports: [AuthModule],
  providers: [FloodLimit, Frames, SocketGateway, SocketGuard, Sockets],
  exports: [Frames, Sockets],
})
export class SocketModule {}

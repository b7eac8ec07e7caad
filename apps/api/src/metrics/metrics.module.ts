import { Module } from '@nestjs/common';
import { SocketModule } from '../socket/socket.module';
import { MetricsServer } from './metrics.server';

@Module({ imports: [SocketModule], providers: [MetricsServer] })
export class MetricsModule {}

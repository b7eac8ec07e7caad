import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { Controller, Get, Header, Param, StreamableFile, UseGuards } from '@nestjs/common';
import { ApiError, Public } from '@turnabout/api';
import { LocalOnlyGuard } from './local-only.guard';

const SCRIPTS = ['page', 'call', 'receipts', 'samples'];
const POLICY = "default-src 'self'; img-src data:; base-uri 'none'; frame-ancestors 'none'";

const pageFile = (name: string, type: string) =>
  new StreamableFile(createReadStream(join(__dirname, '../../page', name)), {
    type: `${type}; charset=utf-8`,
  });

@Public()
@UseGuards(LocalOnlyGuard)
@Controller('dev')
export class PageController {
  @Get()
  @Header('Content-Security-Policy', POLICY)
  markup() {
    return pageFile('index.html', 'text/html');
  }

  @Get('page.css')
  styles() {
    return pageFile('page.css', 'text/css');
  }

  @Get(':name.js')
  script(@Param('name') name: string) {
    if (!SCRIPTS.includes(name)) throw ApiError.notFound();
    return pageFile(`${name}.js`, 'text/javascript');
  }
}

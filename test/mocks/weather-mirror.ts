/** A loopback HTTP server with the paths, index files and byte ranges of the GFS and ECMWF buckets. */
import { HOUR_MS } from '@pressure-log/core/time';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

const GFS_PATH = /^\/gfs\.(\d{8})\/(\d\d)\/atmos\/gfs\.t\2z\.pgrb2\.0p25\.f(\d{3})(\.idx)?$/;
const ECMWF_PATH = /^\/(\d{8})\/(\d\d)z\/ifs\/0p25\/oper\/\1\2(?:0000)-(0|[1-9]\d*)h-oper-fc(?:\.grib2|(\.index))$/;
const OTHER_MESSAGE = Buffer.alloc(100);

export interface MirrorFile {
  model: 'gfs' | 'ecmwf';
  runHour: number;
  step: number;
}

interface MirrorRequest extends MirrorFile {
  isIndex: boolean;
}

interface FileMessages {
  pressure: Buffer;
  orography?: Buffer;
}

export interface WeatherMirror {
  url: string;
  requests: MirrorRequest[];
  /** Returns true if it has taken over the response. `body` is the correct one. */
  injectFault: (request: MirrorRequest, response: ServerResponse, body: Buffer) => boolean;
  close: () => void;
}

function parsePath(path: string): MirrorRequest | null {
  const match = GFS_PATH.exec(path) ?? ECMWF_PATH.exec(path);
  if (match === null) return null;
  const [, date, hour, stepText, indexSuffix] = match;
  const model = path.startsWith('/gfs') ? 'gfs' : 'ecmwf';
  const step = Number(stepText);
  const stepInterval = { gfs: step > 120 ? 3 : 1, ecmwf: step > 144 ? 6 : 3 }[model];
  const runHour = Date.parse(date!.replace(/(....)(..)(..)/, '$1-$2-$3')) / HOUR_MS + Number(hour);
  return step % stepInterval === 0 ? { model, runHour, step, isIndex: indexSuffix !== undefined } : null;
}

function buildFile({ model, isIndex }: MirrorRequest, { pressure, orography }: FileMessages): Buffer {
  const entries = [
    { gfs: 'PRES:tropopause', ecmwf: 'z:pl', message: OTHER_MESSAGE },
    { gfs: 'PRES:surface', ecmwf: 'sp:sfc', message: pressure },
    ...(orography === undefined ? [] : [{ gfs: 'HGT:surface', ecmwf: 'z:sfc', message: orography }]),
    { gfs: 'TMP:surface', ecmwf: 'skt:sfc', message: OTHER_MESSAGE },
  ];
  let index = '';
  let offset = 0;
  for (const [entryIndex, { gfs, ecmwf, message }] of entries.entries()) {
    const [param, levtype] = ecmwf.split(':');
    index +=
      model === 'gfs'
        ? `${entryIndex + 1}:${offset}:d=2024010100:${gfs}:anl:\n`
        : `${JSON.stringify({ param, levtype, _offset: offset, _length: message.length })}\n`;
    offset += message.length;
  }
  return isIndex ? Buffer.from(index) : Buffer.concat(entries.map((entry) => entry.message));
}

/** @param getMessages Returns null for a file that is not published. */
export async function startWeatherMirror(
  getMessages: (file: MirrorFile) => FileMessages | null,
): Promise<WeatherMirror> {
  const server = createServer(({ url, headers }, response) => {
    const request = parsePath(url!);
    if (request !== null) mirror.requests.push(request);
    const messages = request && getMessages(request);
    if (request === null || messages === null) return void response.writeHead(404).end();
    const file = buildFile(request, messages);
    const range = /^bytes=(\d+)-(\d+)?$/.exec(headers.range ?? '');
    const body = range === null ? file : file.subarray(Number(range[1]), Number(range[2] ?? Infinity) + 1);
    if (mirror.injectFault(request, response, body)) return;
    response.writeHead(range === null ? 200 : 206, { 'content-length': body.length }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mirror: WeatherMirror = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    injectFault: () => false,
    close: () => server.close().closeAllConnections(),
  };
  return mirror;
}

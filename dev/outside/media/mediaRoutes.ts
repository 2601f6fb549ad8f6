import cors from 'cors';
import {Router, type Request, type Response} from 'express';
import {drawArtist, drawCover} from './artwork';
import {renderClip} from './clip';
import {isClipLinkValid} from './clipLinks';

/** iOS plays nothing from a server that ignores `Range`. */
function sendRange(request: Request, response: Response, file: Buffer) {
  const ranges = request.range(file.length);
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  response.set('accept-ranges', 'bytes');
  if (range) {
    response
      .status(206)
      .set('content-range', `bytes ${range.start}-${range.end}/${file.length}`);
  }
  response.send(range ? file.subarray(range.start, range.end + 1) : file);
}

/** Each file follows from its address alone, so a stored address outlives a restart. */
export const mediaRoutes = (now: () => Date): Router =>
  Router()
    .use(['/images', '/api'], cors())
    .get('/images/:kind/{:hash}/:size', (request, response) => {
      const {kind, hash = ''} = request.params;
      response
        .type('svg')
        .set('cache-control', 'public, max-age=86400')
        .send(kind === 'cover' ? drawCover(hash) : drawArtist(hash));
    })
    .get('/api/*clip', (request, response) => {
      if (isClipLinkValid(request.url, now())) {
        sendRange(request, response.type('wav'), renderClip(request.path));
      } else {
        response.sendStatus(403);
      }
    });

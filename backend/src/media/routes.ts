import { defineRoute, type Route } from '../http/route';
import { IMAGE_FILE } from './mediaUrls';

export function createImageRoutes(): Route[] {
  return [
    defineRoute('GET', `/media/:mediaId/${IMAGE_FILE}`, {
      access: 'visitor',
      handle: ({ params, reply }) =>
        reply.sendFile(`${params.mediaId}/${IMAGE_FILE}`, { maxAge: '30d', immutable: true }),
    }),
  ];
}

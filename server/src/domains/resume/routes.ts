import { once } from 'node:events';
import multipart from '@fastify/multipart';
import type { ResumeReply } from '@career/rules/api/replies';
import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../core/api-error';
import type { Api } from '../../core/http';
import type { Services } from '../../services';
import { viewLearner } from '../learner/log';
import { readResumeFile } from './read-file';
import { findResume } from './repository';

const UPLOAD_LIMITS = { fileSize: RESUME_LIMITS.maxBytes, files: 1, fields: 8, fieldSize: 1024 };
const FORM_OVERHEAD_BYTES = 64 * 1024;

async function receiveFile(request: FastifyRequest): Promise<{ bytes: Buffer; name: string }> {
  if (Number(request.headers['content-length']) > RESUME_LIMITS.maxBytes + FORM_OVERHEAD_BYTES) {
    throw new ResumeFileError('file_too_large');
  }
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') {
      // An upload of undeclared length is refused as it passes the limit, and not at its end.
      const bytes = await Promise.race([
        part.toBuffer(),
        once(part.file, 'limit').then(() => null),
      ]);
      if (!bytes || part.file.truncated) throw new ResumeFileError('file_too_large');
      return { bytes, name: part.filename ?? '' };
    }
  } catch (error) {
    // Anything else is a form that is malformed or was cut off.
    if (error instanceof ResumeFileError) throw error;
  }
  throw new ApiError(400, 'no_file', 'No file arrived. Choose it again, or paste the text.');
}

export async function resumeRoutes(app: Api, services: Services): Promise<void> {
  // A scope of its own, so that no other route takes uploads.
  await app.register(async (uploads) => {
    await uploads.register(multipart, { limits: UPLOAD_LIMITS, throwFileSizeLimit: false });
    uploads.post(
      '/resume/text',
      {
        schema: {
          summary: 'Read the text of the PDF in the form field `file`. Stores nothing',
          consumes: ['multipart/form-data'],
        },
        config: { limit: 'pdf' },
      },
      async (request): Promise<{ text: string }> => {
        const { bytes, name } = await receiveFile(request);
        return readResumeFile(bytes, name, services.pdfReader);
      },
    );
  });

  app.get(
    '/resume',
    { schema: { summary: 'The résumé behind the active plan, or else the latest' } },
    async ({ user }): Promise<ResumeReply> => {
      const { learner } = await viewLearner(services, user);
      const report = learner.report ?? learner.draftReport;
      const row = report && (await findResume(services.database.db, user.id, report.resumeId));
      if (!row) return { resume: null };
      const { source, rawText: text, uploadedAt } = row;
      return { resume: { source, text, uploadedAt: uploadedAt.toISOString() } };
    },
  );
}

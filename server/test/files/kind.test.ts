import { expect, it } from 'vitest';
import { makeDocx, makeOleFile, makePdf, makeZip } from '../support/documents';
import { resumeFileKind } from '@career/rules/files/kind';
import { RESUME_LIMITS } from '@career/rules/files/problem';

const docx = await makeDocx('Jo Marsh');
const pdf = await makePdf('Jo Marsh');

it('goes by content, whatever the name', () => {
  expect(resumeFileKind(pdf, 'cv.docx')).toBe('pdf');
  expect(resumeFileKind(Buffer.concat([Buffer.from('\n\n'), pdf]), 'cv')).toBe('pdf');
  expect(resumeFileKind(docx, 'cv.doc')).toBe('docx');
});

it.each([
  ['cv.pdf', 'file_too_large', Buffer.concat([pdf], RESUME_LIMITS.maxBytes + 1)],
  ['empty.pdf', 'damaged', Buffer.alloc(0)],
  ['cut.docx', 'damaged', docx.subarray(0, 200)],
  ['old.pdf', 'old_doc', makeOleFile('WordDocument')],
  ['locked.docx', 'password_protected', makeOleFile('EncryptedPackage')],
  ['sheet.xls', 'wrong_type', makeOleFile('Workbook')],
  ['photo.pdf', 'wrong_type', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['cv.rtf', 'wrong_type', Buffer.from('{\\rtf1 Jo}')],
  ['cv.odt', 'wrong_type', await makeZip({ mimetype: 'opendocument.text', 'content.xml': '' })],
  ['cv.pages', 'wrong_type', await makeZip({ 'Index/Document.iwa': '' })],
  ['sheet.docx', 'wrong_type', await makeZip({ '_rels/.rels': '', 'xl/workbook.xml': '' })],
])('refuses %s as %s', (name, code, bytes) => {
  expect(() => resumeFileKind(bytes, name)).toThrow(expect.objectContaining({ code }));
});

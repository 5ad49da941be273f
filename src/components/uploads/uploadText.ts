import type { Upload } from '../../store/uploadSlice';
import { formatCount } from '../../utils/text';

/** Formats as "1 picture is uploading, 1 needs a retry". Empty for no uploads. */
export function describeUploads(uploads: Upload[]): string {
  const countUploads = (...statuses: Upload['status'][]): number =>
    uploads.filter(upload => statuses.includes(upload.status)).length;
  const groups = [
    { count: countUploads('waiting', 'uploading'), one: 'is uploading', many: 'are uploading' },
    { count: countUploads('failed'), one: 'needs a retry', many: 'need a retry' },
    { count: countUploads('refused'), one: 'needs removing', many: 'need removing' },
  ];
  return groups
    .filter(group => group.count > 0)
    .map(({ count, one, many }, index) => {
      const subject = index === 0 ? formatCount(count, 'picture') : count;
      return `${subject} ${count === 1 ? one : many}`;
    })
    .join(', ');
}

export {
  flattenPages,
  maxLengths,
  useGetAccountQuery,
  useListUploadPagesQuery,
  useVerifySignInMutation,
} from '../../src/api';
export * from '../../src/api/generated/consoleEndpoints';
export * from '../../src/api/generated/consolePages';
export {getErrorMessage} from './errors';

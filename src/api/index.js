export {getErrorCode, getErrorMessage} from './errors';
export * from './generated/endpoints';
export * from './generated/maxLengths';
export * from './generated/pages';
export {flattenPages} from './pagedEndpoints';

import {Button} from './Button';

/** Fetches the next page of a paged query, if there is one. */
export function LoadMoreButton({query}) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="text"
      isBusy={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}>
      Show more
    </Button>
  );
}

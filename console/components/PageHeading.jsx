/** The page's heading, which also names the browser tab. */
export function PageHeading({title}) {
  return (
    <>
      <title>{`${title} · Tuppence console`}</title>
      <h1>{title}</h1>
    </>
  );
}

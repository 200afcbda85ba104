<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <div id="root"></div>
  <script type="module" src="/main.jsx"></script>
</html>

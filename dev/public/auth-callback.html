<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Countersign</title>
  <p>Returning to the app…</p>
</html>

packages:
  - apps/*
  - packages/*
  - bench
  - dev
  - test
  - tooling

# Their binaries arrive as optional packages, so no install script needs to run.
ignoredBuiltDependencies:
  - '@scarf/scarf'
  - '@swc/core'
  - esbuild
  - unrs-resolver

packages:
  - apps/*
  - packages/*
  - bench
  - dev
  - infra
  - test
  - tooling

# Their binaries arrive as optional packages, so no install script needs to run.
ignoredBuiltDependencies:
  - '@scarf/scarf'
  - '@swc/core'
  - esbuild
  - unrs-resolver

name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  test:
    runs-on: ubuntu-latest
    timeout-minutes: 30
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      # The runner has Chrome. The tests install the rest themselves only as root.
      - run: sudo apt-get update && sudo apt-get install -y poppler-utils rclone fonts-inter fonts-noto-core fonts-noto-cjk
      - run: .ci/run

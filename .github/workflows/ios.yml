name: Unsigned iOS build

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  app:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios

      - name: Build for a phone, without signing
        working-directory: ios
        run: |
          xcodebuild build -quiet \
            -workspace StickyNoteDiary.xcworkspace -scheme StickyNoteDiary \
            -configuration Release -destination generic/platform=iOS \
            -derivedDataPath DerivedData CODE_SIGNING_ALLOWED=NO

      - name: Pack the app
        working-directory: ios
        run: |
          mkdir Payload
          mv DerivedData/Build/Products/Release-iphoneos/StickyNoteDiary.app Payload
          zip -qry StickyNoteDiary.ipa Payload

      - uses: actions/upload-artifact@v4
        with:
          name: sticky-note-diary-unsigned-ipa
          path: ios/StickyNoteDiary.ipa
          if-no-files-found: error

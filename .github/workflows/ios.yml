name: iOS build

on:
  workflow_call:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios

      - name: Build the unsigned simulator app
        env:
          SWEEPCADE_SERVER_HOST: ${{ vars.SWEEPCADE_SERVER_HOST }}
        run: |
          version=$(node -p 'require("./package.json").version')
          xcodebuild build -quiet \
            -workspace ios/Sweepcade.xcworkspace -scheme Sweepcade -configuration Release \
            -destination 'generic/platform=iOS Simulator' -derivedDataPath "$RUNNER_TEMP/DerivedData" \
            CODE_SIGNING_ALLOWED=NO MARKETING_VERSION="$version" \
            SWEEPCADE_SERVER_HOST="$SWEEPCADE_SERVER_HOST"
          mkdir artifacts
          ditto -c -k --keepParent \
            "$RUNNER_TEMP/DerivedData/Build/Products/Release-iphonesimulator/Sweepcade.app" \
            "artifacts/sweepcade-$version-simulator.zip"

      - uses: actions/upload-artifact@v6
        with:
          name: ios
          path: artifacts/

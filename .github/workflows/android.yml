name: Android build

on:
  workflow_call:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci

      - name: Build the signed APK and AAB
        working-directory: android
        env:
          SWEEPCADE_SERVER_HOST: ${{ vars.SWEEPCADE_SERVER_HOST }}
          ANDROID_KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          ANDROID_KEYSTORE_PATH: ${{ runner.temp }}/release.keystore
          ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
          ANDROID_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          ANDROID_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
        run: |
          trap 'rm -f "$ANDROID_KEYSTORE_PATH"' EXIT
          base64 --decode <<< "${ANDROID_KEYSTORE_BASE64:?}" > "$ANDROID_KEYSTORE_PATH"
          BUILD_NUMBER=$(( $(date +%s) / 60 )) ./gradlew --no-daemon :app:assembleRelease :app:bundleRelease

      - name: Collect the artifacts
        run: |
          name="sweepcade-$(node -p 'require("./package.json").version')"
          outputs=android/app/build/outputs
          mkdir artifacts
          cp "$outputs/apk/release/app-release.apk" "artifacts/$name.apk"
          cp "$outputs/bundle/release/app-release.aab" "artifacts/$name.aab"
          cp android/app/build/generated/sourcemaps/react/release/index.android.bundle.map "artifacts/$name-android.map"

      - uses: actions/upload-artifact@v6
        with:
          name: android
          path: artifacts/

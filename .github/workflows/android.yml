name: Android APK

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  apk:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      # The key is thrown away, so this APK installs but can never be updated.
      - name: Build with a key for this run only
        working-directory: android
        run: |
          password=$(openssl rand -hex 16)
          keytool -genkeypair -keystore "$RUNNER_TEMP/trial.keystore" \
            -storepass "$password" -alias trial -keyalg RSA -keysize 2048 \
            -validity 365 -dname 'CN=Sticky Note Diary trial'
          ./gradlew :app:assembleRelease \
            -PreactNativeArchitectures=arm64-v8a \
            -PDIARY_KEYSTORE="$RUNNER_TEMP/trial.keystore" \
            -PDIARY_KEYSTORE_PASSWORD="$password" \
            -PDIARY_KEY_ALIAS=trial

      - name: Refuse network and storage permissions
        run: |
          "$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions \
            android/app/build/outputs/apk/release/app-release.apk > permissions.txt
          if grep -E 'INTERNET|EXTERNAL_STORAGE' permissions.txt; then exit 1; fi

      - uses: actions/upload-artifact@v4
        with:
          name: sticky-note-diary-trial-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

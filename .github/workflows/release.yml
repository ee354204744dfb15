name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  version:
    runs-on: ubuntu-24.04
    steps:
      - uses: actions/checkout@v5
      - name: Compare the tag with package.json
        run: |
          expected_tag="v$(jq -r .version package.json)"
          if [ "$GITHUB_REF_NAME" != "$expected_tag" ]; then
            echo "::error::The tag is $GITHUB_REF_NAME, but package.json requires $expected_tag."
            exit 1
          fi

  ci:
    needs: version
    uses: ./.github/workflows/ci.yml

  android:
    needs: ci
    uses: ./.github/workflows/android.yml
    secrets: inherit

  ios:
    needs: ci
    uses: ./.github/workflows/ios.yml

  publish:
    needs: [android, ios]
    runs-on: ubuntu-24.04
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v7
        with:
          merge-multiple: true
      - name: Publish the artifacts with their checksums
        env:
          GH_REPO: ${{ github.repository }}
          GH_TOKEN: ${{ github.token }}
        run: |
          sha256sum sweepcade-* > SHA256SUMS
          gh release create "$GITHUB_REF_NAME" sweepcade-* SHA256SUMS --verify-tag --generate-notes

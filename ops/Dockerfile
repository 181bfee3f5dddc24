# Build from the repository root: docker build -f ops/Dockerfile -t vadrouille .

# The binaries of Mapnik and Valhalla need glibc 2.29 or later, which excludes Alpine.
FROM node:22-bookworm-slim AS base
WORKDIR /app

FROM base AS manifests
COPY .npmrc package.json package-lock.json ./
COPY domain/package.json domain/
COPY backend/package.json backend/link-mapnik.js backend/
COPY frontend/package.json frontend/
COPY dev/package.json dev/

FROM manifests AS build
RUN npm ci
COPY . .
ARG EXPO_PUBLIC_BUGSNAG_API_KEY
RUN CI=true EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 npm run build

FROM manifests AS dependencies
RUN npm ci --omit=dev --omit=peer --ignore-scripts --workspace backend --workspace domain \
  && node backend/link-mapnik.js

FROM base AS production
# Valhalla links to libbsd, and does not bundle it.
RUN apt-get update \
  && apt-get install -y --no-install-recommends libbsd0 \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node /storage /data
COPY --from=dependencies /app ./
COPY backend/assets backend/assets
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/frontend/dist frontend/dist
ENV NODE_ENV=production NODE_OPTIONS=--enable-source-maps HOST=0.0.0.0 PORT=3000 STORAGE_DIR=/storage
USER node

# The server loads these at first use, so a missing system library must fail the build instead.
RUN node -e "require('@mapnik/mapnik')" \
  && node -e "require('@valhallajs/valhallajs')" \
  && node -e "require('sharp')"

EXPOSE 3000
HEALTHCHECK --interval=30s --timeout=10s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "backend/dist/main.js"]

# docker build --build-arg BUILD_COMMIT=$(git rev-parse --short HEAD) -t kerbwise .
FROM node:22-bookworm-slim AS sources
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY rules/package.json rules/
COPY server/package.json server/
COPY mobile/package.json mobile/
COPY console/package.json console/

FROM sources AS pages
RUN npm ci --ignore-scripts
COPY . .
RUN node scripts/build.js

FROM sources AS server
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
RUN npm ci --ignore-scripts --omit=dev --workspace rules --include-workspace-root \
  && npm cache clean --force \
  && ln -s /app/bin/kerbwise.js /usr/local/bin/kerbwise
COPY bin bin
COPY rules rules
COPY server server
COPY --from=pages /app/mobile/dist mobile/dist
COPY --from=pages /app/console/dist console/dist

ARG BUILD_COMMIT
ENV BUILD_COMMIT=$BUILD_COMMIT
USER node
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["kerbwise", "start"]

FROM node:22-slim AS build
WORKDIR /perron
COPY . .
RUN npm ci --workspace admin --workspace server --workspace domain && npm run build

FROM node:22-slim
WORKDIR /perron
ENV NODE_ENV=production
# Without a fixed threshold, glibc keeps the memory that each timetable import has freed.
ENV MALLOC_TRIM_THRESHOLD_=1048576
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace server --workspace domain && npm cache clean --force
COPY server/drizzle server/drizzle
COPY server/pages server/pages
COPY --from=build /perron/server/dist server/dist
COPY --from=build /perron/admin/dist admin/dist
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/healthz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "server/dist/main.js"]

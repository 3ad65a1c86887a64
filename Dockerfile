FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && mkdir /package && npm pack --pack-destination /package

FROM node:24-bookworm-slim
# The embedded model's CPU build needs OpenMP.
RUN apt-get update && apt-get install --yes --no-install-recommends libgomp1 && rm -rf /var/lib/apt/lists/*
ARG INSTALL_GPU=none
RUN --mount=from=build,source=/package,target=/package \
  npm install --global /package/*.tgz && npm cache clean --force \
  && install --directory --owner=node --group=node /data

USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=2m CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["visual-ai-answer"]
CMD ["serve"]

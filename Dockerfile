FROM node:20-bookworm-slim AS pack
ARG EXPO_PUBLIC_MAP_STYLE_URL
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
ARG EXPO_PUBLIC_MAP_STYLE_URL
ENV HOST=0.0.0.0 PORT=3001 DATA_DIR=/data MODELS_DIR=/models
ENV EXPO_PUBLIC_MAP_STYLE_URL=$EXPO_PUBLIC_MAP_STYLE_URL
RUN --mount=from=pack,source=/tmp,target=/packed \
  npm install --global /packed/antique-show-guide-*.tgz \
  && npm cache clean --force \
  && install --directory --owner=node /data /models
USER node
VOLUME ["/data", "/models"]
EXPOSE 3001
HEALTHCHECK --start-period=10m \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health/ready`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["antique-show-guide"]

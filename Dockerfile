# No Docker engine has run this file. It installs the package that `npm pack` writes, so run that first.
FROM node:24-slim

COPY sealpost-*.tgz /tmp/sealpost.tgz
RUN npm install --global /tmp/sealpost.tgz \
  && npm cache clean --force \
  && install -d -o node -g node -m 700 /data /keys

USER node
ENV HOST=0.0.0.0 DATA_DIR=/data KEYS_DIR=/keys
VOLUME ["/data", "/keys"]
EXPOSE 8080
CMD ["sealpost", "serve"]

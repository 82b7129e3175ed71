FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
# Building needs no native addon. Installing the package then gets the three that the server uses.
RUN npm ci --ignore-scripts \
  && npm pack \
  && npm install --global --prefix /opt/rollbook ./rollbook-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/rollbook /opt/rollbook
RUN install -d -o node -g node -m 700 /data
ENV PATH=/opt/rollbook/bin:$PATH ROLLBOOK_DATA=/data ROLLBOOK_HOST=0.0.0.0 ROLLBOOK_PORT=8080
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:' + process.env.ROLLBOOK_PORT + '/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["rollbook"]
CMD ["serve"]

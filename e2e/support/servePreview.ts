import express from "express";
import { previewPort } from "./environment";

const root = "dev/preview/dist";

express()
  .use(express.static(root))
  .use((_request, response) => response.sendFile("index.html", { root }))
  .listen(previewPort, "localhost");

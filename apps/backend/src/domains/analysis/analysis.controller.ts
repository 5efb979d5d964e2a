import { type Analysis, analysisSchema, PHOTO_MODES } from "@antique-show/types";
import {
  BadRequestException,
  Body,
  Controller,
  Post,
  UploadedFile,
  UseInterceptors,
} from "@nestjs/common";
import {
  ApiConsumes,
  ApiOkResponse,
  ApiOperation,
  ApiPayloadTooLargeResponse,
  ApiUnsupportedMediaTypeResponse,
} from "@nestjs/swagger";
import { z } from "zod";

import { AiCall } from "../../common/ai-call.decorator.ts";
import { ClientGone } from "../../common/models/client-gone.decorator.ts";
import { AnalysisService } from "./analysis.service.ts";
import { MAX_MEGAPIXELS } from "./photo-file.ts";
import { MAX_MEGABYTES, PhotoUploadInterceptor } from "./photo-upload.interceptor.ts";

const formSchema = z
  .object(
    {
      // Here for the documentation: the file itself arrives beside the body.
      photo: z.string().meta({ format: "binary" }).optional(),
      mode: z.enum(PHOTO_MODES, `must be one of ${PHOTO_MODES.join(", ")}`),
    },
    'must be a multipart form with "photo" and "mode"'
  )
  .meta({ required: ["photo", "mode"] });

@Controller("analyse")
export class AnalysisController {
  constructor(private readonly analysis: AnalysisService) {}

  @Post()
  @AiCall()
  @UseInterceptors(PhotoUploadInterceptor)
  @ApiOperation({ summary: "Read a photo's tags, and say what to look for. It is not stored." })
  @ApiConsumes("multipart/form-data")
  @ApiOkResponse({ standardSchema: analysisSchema })
  @ApiPayloadTooLargeResponse({
    description: `Over ${MAX_MEGABYTES} MB or ${MAX_MEGAPIXELS} megapixels`,
  })
  @ApiUnsupportedMediaTypeResponse({ description: "Not a JPEG, PNG or WebP image" })
  analyse(
    @UploadedFile() photo: Express.Multer.File | undefined,
    @Body({ schema: formSchema }) { mode }: z.infer<typeof formSchema>,
    @ClientGone() clientGone: AbortSignal
  ): Promise<Analysis> {
    if (!photo) {
      throw new BadRequestException("photo: the file is missing");
    }
    return this.analysis.analyse(photo.buffer, mode, clientGone);
  }
}

import { type Answer, answerSchema, type Question, questionSchema } from "@antique-show/types";
import { Body, Controller, Post } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";

import { AiCall } from "../../common/ai-call.decorator.ts";
import { ClientGone } from "../../common/models/client-gone.decorator.ts";
import { AssistantService } from "./assistant.service.ts";

@Controller("assistant")
export class AssistantController {
  constructor(private readonly assistant: AssistantService) {}

  @Post()
  @AiCall()
  @ApiOperation({
    summary: "Answer a question about the show from its catalogue. It is not stored.",
  })
  @ApiOkResponse({ standardSchema: answerSchema })
  ask(
    @Body({ schema: questionSchema }) question: Question,
    @ClientGone() clientGone: AbortSignal
  ): Promise<Answer> {
    return this.assistant.answer(question, clientGone);
  }
}

import { BadRequestException, StandardSchemaValidationPipe } from "@nestjs/common";

const MAX_ISSUES = 5;

/** Checks `@Body({ schema })` and `@Query({ schema })`, and names the fields at fault. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory(issues) {
    const causes = issues.slice(0, MAX_ISSUES).map(({ path = [], message }) => {
      const field = path.map((step) => String(typeof step === "object" ? step.key : step));
      return `${field.join(".") || "body"}: ${message}`;
    });
    return new BadRequestException(causes.join("; "));
  },
});

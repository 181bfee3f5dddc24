import type { SubmissionChecker } from '@vadrouille/backend/infrastructure/submission-checker';
import type {
  CheckReason,
  CheckResult,
  CheckVerdict,
} from '@vadrouille/domain/contributions/check-reason';

/** Approves everything until `setVerdict` is called. */
export class FakeSubmissionChecker implements SubmissionChecker {
  private result: CheckResult = { verdict: 'approve', reasons: [] };

  async checkContent(): Promise<CheckResult> {
    return this.result;
  }

  setVerdict(verdict: CheckVerdict, reasons: CheckReason[] = []): void {
    this.result = { verdict, reasons };
  }
}

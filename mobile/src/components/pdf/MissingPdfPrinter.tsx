import { FileCompanyContext, useSignedInSession } from '@/hooks/data';
import { useMissingPdfPrinting } from '@/hooks/pdf/useMissingPdfPrinting';

function CompanyPdfPrinter({ companyId }: { companyId: string }) {
  useMissingPdfPrinting(companyId);
  return null;
}

/** Completes the signed documents of all of the user's companies, so that an audit pack lacks none. */
export function MissingPdfPrinter() {
  const { memberships } = useSignedInSession();
  return memberships.map(({ company }) => (
    <FileCompanyContext key={company.id} value={company.id}>
      <CompanyPdfPrinter companyId={company.id} />
    </FileCompanyContext>
  ));
}

import { endpoints } from '@second-take/contract';
import { useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useReportMemberMutation } from '@/store/safety/api';
import { useBlockMember } from './useBlockMember';

const reportFormSchema = endpoints.report.body.extend({ shouldBlock: z.boolean() });

export function useReportForm(userId: string) {
  const [reportMember] = useReportMemberMutation();
  const blockControl = useBlockMember(userId);
  const [isSent, setSent] = useState(false);

  const form = useSchemaForm(
    reportFormSchema,
    { userId, reason: undefined, note: '', shouldBlock: false },
    async ({ shouldBlock, ...body }) => {
      await reportMember({ body }).unwrap();
      // A failed block does not reject: the confirmation shows its error and offers it again.
      if (shouldBlock) await blockControl.blockMember();
      setSent(true);
    },
  );

  return { ...form, isSent, blockControl };
}

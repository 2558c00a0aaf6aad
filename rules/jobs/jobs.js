export const STAGES = ['lead', 'quoted', 'won', 'in_progress', 'completed', 'invoiced', 'lost'];

/** A job at one of these stages is nobody's stop any more, even if its assignment has no end. */
export const CLOSED_STAGES = ['completed', 'invoiced', 'lost'];

export const isClosed = (job) => job.archived || CLOSED_STAGES.includes(job.stage);

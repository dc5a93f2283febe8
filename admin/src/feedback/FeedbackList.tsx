import BugIcon from '@mui/icons-material/BugReportOutlined';
import ChatIcon from '@mui/icons-material/ChatBubbleOutline';
import IdeaIcon from '@mui/icons-material/LightbulbOutlined';
import QuestionIcon from '@mui/icons-material/QuestionMark';
import { Box, Stack } from '@mui/material';
import type { FeedbackRecord } from '@perron/domain/editing';
import { FeedbackCategory, FeedbackStatus } from '@perron/domain/feedback';
import { DataTable } from 'react-admin';
import { BlankState } from '../ui/BlankState';
import { RowLink, WhenAndWho } from '../ui/cells';
import { Filter, ListPage } from '../ui/ListPage';
import { RingedIcon } from '../ui/RingedIcon';
import { Tag } from '../ui/Tag';
import { allOr, inWords } from '../words';

const Column = DataTable.Col<FeedbackRecord>;

const ICONS = { bug: BugIcon, idea: IdeaIcon, question: QuestionIcon };
const TONES = { new: 'warning', read: 'neutral', answered: 'good' } as const;

const twoLines = {
  display: '-webkit-box',
  overflow: 'hidden',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
};

export const FeedbackList = () => (
  <ListPage
    title="Feedback"
    intro="What travellers send from the app."
    search="Words, or a sender’s address"
    sort={{ field: 'createdAt', order: 'DESC' }}
    rowClick="edit"
    filters={
      <>
        <Filter name="status" label="Status" segments={allOr(FeedbackStatus.options)} />
        <Filter name="category" label="Category" segments={allOr(FeedbackCategory.options)} />
      </>
    }
    blank={({ status, category }) =>
      !category &&
      (!status || status === 'new') && (
        <BlankState
          icon={ChatIcon}
          title={status ? 'No new messages' : 'No feedback yet'}
          hint="Bug reports, ideas and questions from the app arrive here."
        />
      )
    }
  >
    <Column
      source="category"
      label="Category"
      render={({ category }) => (
        <Stack direction="row" alignItems="center" gap={1.5} whiteSpace="nowrap">
          <RingedIcon icon={ICONS[category]} size={32} />
          {inWords(category)}
        </Stack>
      )}
    />
    <Column
      label="Message"
      sx={{ width: '55%' }}
      render={({ id, message, status }) => (
        <Box sx={{ '& a': { ...twoLines, fontWeight: status === 'new' ? 600 : 400 } }}>
          <RowLink to={`/feedback/${id}`}>{message}</RowLink>
        </Box>
      )}
    />
    <Column
      source="status"
      label="Status"
      render={({ status }) => <Tag tone={TONES[status]}>{inWords(status)}</Tag>}
    />
    <Column
      source="createdAt"
      label="Received"
      sortByOrder="DESC"
      render={({ createdAt, replyTo }) => <WhenAndWho at={createdAt} by={replyTo ?? 'No address'} />}
    />
  </ListPage>
);

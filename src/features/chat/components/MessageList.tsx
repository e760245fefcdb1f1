import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { NextPage } from '@/components/ui';

import { SELF } from '../services/lines';

import { DayLabel } from './DayLabel';
import { MessageBubble } from './MessageBubble';

import type { Line } from '../services/lines';
import type { ListState } from '@/types/loading';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { DayProps, MessageProps } from 'react-native-gifted-chat';

export type MessageListRef = NonNullable<
  ComponentProps<typeof GiftedChat<Line>>['messagesContainerRef']
>;

type Props = { lines: Line[]; history: ListState<unknown>; listRef: MessageListRef };

disableMaintenanceNotice();

// The page around it already makes room for the keyboard, and holds the message box.
const NO_AVOIDING = { enabled: false };
const LIST = { windowSize: 7, tabIndex: 0 } as const;

const nothing = (): null => null;

function renderMessage({ currentMessage, position }: MessageProps<Line>): ReactElement {
  const { _id, text, sentAt, progress, failure } = currentMessage;
  return (
    <MessageBubble
      id={_id}
      isOwn={position === 'right'}
      {...{ text, sentAt, progress, failure }}
    />
  );
}

function renderDay({ currentMessage }: DayProps & { currentMessage?: Line }): ReactNode {
  return currentMessage?.sentAt ? <DayLabel time={currentMessage.sentAt} /> : null;
}

export function MessageList({ lines, history, listRef }: Props): ReactElement {
  return (
    <GiftedChat<Line>
      messages={lines}
      user={SELF}
      messagesContainerRef={listRef}
      listProps={LIST}
      colorScheme="light"
      disableKeyboardProvider
      keyboardAvoidingViewProps={NO_AVOIDING}
      isDayAnimationEnabled={false}
      renderMessage={renderMessage}
      renderDay={renderDay}
      renderInputToolbar={nothing}
      renderTypingIndicator={nothing}
      renderLoadEarlier={() => <NextPage state={history} />}
      loadEarlierMessagesProps={{
        isAvailable: history.hasMore,
        isLoading: history.isLoadingMore,
        // A page that failed waits for its button, or a dead link would be tried in a loop.
        isInfiniteScrollEnabled: history.moreFailure === null,
        onPress: history.loadMore,
      }}
    />
  );
}

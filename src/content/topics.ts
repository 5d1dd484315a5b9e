import topics from './topics.json';
import type { KnowledgeTopic } from '../domain/topic-schema';

export const TOPICS: readonly KnowledgeTopic[] = topics;

export function findTopic(id: string): KnowledgeTopic | undefined {
  return TOPICS.find((topic) => topic.id === id);
}

import { useState } from 'react';
import type { Competition, Participant } from '../../../domain/competitions/competition';
import { changeParticipants } from '../../../domain/competitions/createCompetition';
import { useTranslator } from '../../../translations/TranslatorContext';
import { createNamedParticipant, getParticipantNameError } from './participants';

export interface CompetitionDraft {
  /** It may be invalid: a number that failed to parse is NaN. */
  competition: Competition;
  /** The participants that the organiser chose. While there is none, a new competition keeps its defaults. */
  participants: Participant[];
  /** The text in the field that adds a participant. */
  newName: string;
  newNameError: string | null;
  setCompetition(competition: Competition): void;
  setParticipants(participants: Participant[]): void;
  setNewName(name: string): void;
  /** Adds `newName` unless it is empty, and returns the competition. Returns null and shows why when it is refused. */
  addNewName(): Competition | null;
}

export function useCompetitionDraft(initialCompetition: Competition, isNew: boolean): CompetitionDraft {
  const translator = useTranslator();
  const [competition, setCompetition] = useState(initialCompetition);
  const [newName, setNewName] = useState('');
  const [newNameError, setNewNameError] = useState<string | null>(null);
  const hasDefaults = isNew && competition.participants === initialCompetition.participants;
  const participants = hasDefaults ? [] : competition.participants;

  function replaceParticipants(chosen: Participant[]): Competition {
    const newParticipants = isNew && chosen.length === 0 ? initialCompetition.participants : chosen;
    const changed = changeParticipants(competition, newParticipants, Math.random);
    setCompetition(changed);
    return changed;
  }

  function addNewName(): Competition | null {
    if (newName.trim() === '') return competition;
    const error = getParticipantNameError(newName, participants, translator);
    setNewNameError(error);
    if (error !== null) return null;
    setNewName('');
    return replaceParticipants([...participants, createNamedParticipant(newName, participants.length)]);
  }

  return {
    competition,
    participants,
    newName,
    newNameError,
    setCompetition,
    setParticipants: replaceParticipants,
    setNewName(name) {
      setNewName(name);
      setNewNameError(null);
    },
    addNewName,
  };
}

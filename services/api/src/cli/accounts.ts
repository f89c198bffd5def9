import { userSchema } from '@gainline/shared/people/user';
import { email } from '@gainline/shared/protocol/fields';
import type { Command } from 'commander';
import { z } from 'zod';
import { addAccount } from '../accounts/add-account';
import { findAccount, inProgram, replacePassword } from '../accounts/credentials';
import { issueLink } from '../accounts/one-time-links';
import { write } from '../ledger/ledger';
import type { Services } from '../services';
import { withServices } from './with-services';

const coachOptions = z.object({
  name: userSchema.shape.name,
  email,
  team: z.string(),
  program: z.string().optional(),
  admin: z.boolean().optional(),
});

async function addCoach(services: Services, options: z.infer<typeof coachOptions>): Promise<void> {
  const teams = await services.db
    .selectFrom('teams')
    .innerJoin('programs', 'programs.programId', 'teams.programId')
    .select(['teams.id', 'teams.programId', 'teams.name', 'programs.name as program'])
    .execute();
  const [team, another] = teams.filter(
    ({ name, program }) => name === options.team && program === (options.program ?? program),
  );
  if (!team || another) {
    const known = teams.map(({ name, program }) => `  --team "${name}" --program "${program}"`);
    throw new Error(['Name exactly one of these teams:', ...known].join('\n'));
  }

  const { name, email, admin } = options;
  const role = admin ? 'admin' : 'coach';
  const id = await write(services, team.programId, (tx) =>
    addAccount(tx, { name, email, role, passwordHash: null, teamIds: [team.id] }),
  );
  console.log(
    `Send ${name} this one-time link to choose a password:\n${await issueLink(services, id)}`,
  );
}

async function resetPassword(services: Services, address: string): Promise<void> {
  const account = await findAccount(services.db, 'email', email.parse(address));
  if (!account) throw new Error(`No account uses ${address}.`);
  const { programId, userId } = inProgram(account);
  await write(services, programId, (tx) => replacePassword(tx, userId, null));
  const link = await issueLink(services, userId);
  console.log(`${account.name} is signed out, and chooses a new password at:\n${link}`);
}

export function addAccountCommands(program: Command): void {
  program
    .command('add-coach')
    .description("issue a coach's account, and print the link that sets its password")
    .requiredOption('--name <name>')
    .requiredOption('--email <address>')
    .requiredOption('--team <name>')
    .option('--program <name>', 'needed where two programs have a team of that name')
    .option('--admin', 'let them manage the program')
    .action((options) =>
      withServices((services) => addCoach(services, coachOptions.parse(options))),
    );

  program
    .command('reset-password <email>')
    .description("end an account's password, and print the link that sets a new one")
    .action((address: string) => withServices((services) => resetPassword(services, address)));

  program
    .command('add-program')
    .description('print a one-time link that sets up another program on this server')
    .action(() => withServices(async (services) => console.log(await issueLink(services, null))));
}

import { Button } from '../../components/Button';
import { FromBooks } from '../../components/FromBooks';
import { Notice } from '../../components/Notice';
import { Body, ButtonRow, Footer, Screen } from '../../components/Screen';
import { useMember } from '../../hooks/useMember';
import { Ledger, PartyCard } from './Ledger';

export function LedgerScreen({ navigation, route }) {
  const { id } = route.params;
  const edits = useMember().can('manageParties');
  return (
    <Screen title="Ledger">
      <FromBooks index="partiesById" id={id}>
        {(party) =>
          party.pending ? (
            <Body>
              <PartyCard party={party} />
              <Notice message="This customer is saved on this phone, and can be billed. Their ledger opens once they reach the server." />
            </Body>
          ) : (
            <>
              <Ledger party={party} />
              <Footer>
                <ButtonRow>
                  <Button
                    grow
                    label="Record payment"
                    onPress={() => navigation.navigate('Payment', { id })}
                  />
                  {edits && (
                    <Button
                      grow
                      kind="secondary"
                      label={`Edit ${party.kind}`}
                      onPress={() => navigation.navigate('PartyEdit', { id })}
                    />
                  )}
                </ButtonRow>
              </Footer>
            </>
          )
        }
      </FromBooks>
    </Screen>
  );
}

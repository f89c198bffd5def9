import { router } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { isLinkUsed } from '@/api/account';
import { BrandGround } from '@/components/ui/brand-ground';
import { Button } from '@/components/ui/button';

export function useLinkUsed(token: string): boolean {
  const [usedToken, setUsedToken] = useState<string>();
  useEffect(() => {
    void isLinkUsed(token).then((isUsed) => isUsed && setUsedToken(token));
  }, [token]);
  return usedToken === token;
}

export function UsedLink({
  advice,
  children,
}: {
  advice: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <BrandGround
      title="Link no longer works"
      message={`It has been used or has expired. ${advice}`}
    >
      <Button label="Go to sign-in" onPress={() => router.replace('/sign-in')} />
      {children}
    </BrandGround>
  );
}
